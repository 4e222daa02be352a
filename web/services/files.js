const OBJECT_URL_LIFETIME_MS = 60000;

export default {
  pickFile: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        hidden: true,
      });
      const resolveSelection = () => {
        const [file] = input.files;
        input.remove();
        resolve(
          file ? {byteCount: file.size, readText: () => file.text()} : null,
        );
      };
      input.addEventListener('change', resolveSelection);
      input.addEventListener('cancel', resolveSelection);
      // Safari sends no change event from a detached input.
      document.body.append(input);
      input.click();
    }),

  saveFile: async ({fileName, mimeType, text}) => {
    const href = URL.createObjectURL(new Blob([text], {type: mimeType}));
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
    return true;
  },
};
