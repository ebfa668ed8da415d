import type { Dialogs, Sharing, Toast } from '../../src/services/services';

// The preview's index.html styles these elements.

const TOAST_DURATION_MS = 2000;

function createTextElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  textContent: string,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), { textContent });
}

/** Resolves with the label of the pressed button, or with '' after Escape. */
function showDialog(title: string, message: string, buttonLabels: string[]): Promise<string> {
  const form = Object.assign(document.createElement('form'), { method: 'dialog' });
  form.append(...buttonLabels.map((label) => Object.assign(createTextElement('button', label), { value: label })));
  const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: title });
  dialog.append(createTextElement('h2', title), createTextElement('p', message), form);
  document.body.appendChild(dialog).showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export const browserDialogs: Dialogs = {
  confirm: async ({ title, message, confirmLabel }) =>
    (await showDialog(title, message, ['Cancel', confirmLabel])) === confirmLabel,
};

export const browserToast: Toast = {
  show(title) {
    const toast = document.body.appendChild(createTextElement('output', title));
    setTimeout(() => toast.remove(), TOAST_DURATION_MS);
  },
};

/** Shows shared text in a dialog, and downloads a shared file. */
export const browserSharing: Sharing = {
  shareText: (text) => void showDialog('Share', text, ['Done']),
  shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return Promise.resolve();
  },
  // A download belongs to the browser, so the preview keeps no exported file.
  deleteExportedFiles: () => Promise.resolve(),
};
