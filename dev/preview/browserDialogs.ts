import type { Dialogs } from '@domain/services/deviceServices';

function createTextElement(tagName: string, textContent = ''): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

export const browserDialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise(resolve => {
      const dialog = Object.assign(document.createElement('dialog'), {
        role: 'alertdialog',
        ariaLabel: title,
      });
      const cancelButton = createTextElement('button', cancelLabel);
      const confirmButton = createTextElement('button', confirmLabel);
      cancelButton.onclick = () => dialog.close();
      confirmButton.onclick = () => dialog.close('confirmed');
      dialog.onclose = () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirmed');
      };
      dialog.append(
        createTextElement('h3', title),
        createTextElement('p', message),
        cancelButton,
        confirmButton,
      );
      document.body.append(dialog);
      dialog.showModal();
    }),
};
