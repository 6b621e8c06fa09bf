import { fireEvent, render, screen } from '@testing-library/react-native';
import { createInstance } from 'i18next';
import { I18nextProvider } from 'react-i18next';

import { GalleryImage } from './GalleryImage';

const imageName = 'Team photo';

async function renderImage(onLoad = jest.fn()) {
  // In this mode, i18next returns each key as its text.
  const i18n = createInstance();
  await i18n.init({ lng: 'cimode', initAsync: false });
  render(
    <I18nextProvider i18n={i18n}>
      <GalleryImage url="https://example.org/team.webp" name={imageName} onLoad={onLoad} />
    </I18nextProvider>,
  );
}

function finishLoading() {
  fireEvent(screen.UNSAFE_getByProps({ alt: imageName }), 'load', {
    nativeEvent: { source: { width: 800, height: 600 } },
  });
}

describe('GalleryImage', () => {
  it('shows a spinner while an image loads', async () => {
    await renderImage();

    expect(screen.getByLabelText('common.loading')).toBeVisible();
  });

  it('removes the spinner once the image has loaded', async () => {
    await renderImage();

    finishLoading();

    expect(screen.queryByLabelText('common.loading')).toBeNull();
  });

  it('reports the size of the loaded image', async () => {
    const onLoad = jest.fn();
    await renderImage(onLoad);

    finishLoading();

    expect(onLoad).toHaveBeenCalledWith({ width: 800, height: 600 });
  });

  it('shows an error when the image fails', async () => {
    await renderImage();

    fireEvent(screen.UNSAFE_getByProps({ alt: imageName }), 'error');

    expect(screen.getByRole('alert')).toHaveTextContent('common.loadFailed');
  });

  it('loads a failed image again on Retry', async () => {
    await renderImage();
    fireEvent(screen.UNSAFE_getByProps({ alt: imageName }), 'error');

    fireEvent.press(screen.getByRole('button', { name: 'common.retry' }));

    expect(screen.getByLabelText('common.loading')).toBeVisible();
  });
});
