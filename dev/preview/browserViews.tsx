import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { NativeViews, VideoPlayerProps, WebPageProps } from '@domain/services/NativeViews';

import { demoOrderingPath, demoOrderingUrl } from '../demoOrderingPage';
import { DateTimeDialog, fakeNativeViews, type DateTimeInputProps } from '../fakeNativeViews';

const videoStillUrl = new URL('videoStill.svg?no-inline', import.meta.url).href;

/** Shows the server's own pages, such as the PDF viewer. Other sites block framing. */
function WebPage(props: WebPageProps): ReactNode {
  const { accessibilityLabel, onLoad } = props;
  const url = props.url === demoOrderingUrl ? location.origin + demoOrderingPath : props.url;
  if (!url.startsWith(location.origin)) return <fakeNativeViews.WebPage {...props} />;
  return (
    <iframe src={url} title={accessibilityLabel} onLoad={onLoad} style={{ flex: 1, border: 0 }} />
  );
}

/** Covers the fake player with a drawn still. */
function VideoPlayer(props: VideoPlayerProps): ReactNode {
  return (
    <View>
      <fakeNativeViews.VideoPlayer {...props} />
      <Image source={{ uri: videoStillUrl }} style={StyleSheet.absoluteFill} />
    </View>
  );
}

function DateTimeInput({ label, mode, text, onChange }: DateTimeInputProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      value={text}
      onChange={event => onChange(event.target.value)}
      style={{
        padding: 12,
        border: '1px solid #94a3b8',
        borderRadius: 8,
        font: '20px Figtree-Medium',
      }}
    />
  );
}

export const browserViews: NativeViews = {
  ...fakeNativeViews,
  WebPage,
  VideoPlayer,
  DateTimeDialog: props => <DateTimeDialog {...props} Input={DateTimeInput} />,
};
