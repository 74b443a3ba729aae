function pick(accept) {
  const describe = (file) => ({ uri: URL.createObjectURL(file), name: file.name, size: file.size });
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      multiple: true,
      hidden: true,
      accept,
    });
    function finish() {
      resolve(Array.from(input.files, describe));
      input.remove();
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Outside the document, the input can be garbage-collected before it is answered.
    document.body.append(input);
    input.click();
  });
}

async function readBase64(uri) {
  const fileReader = new FileReader();
  fileReader.readAsDataURL(await (await fetch(uri)).blob());
  await new Promise((resolve) => fileReader.addEventListener('loadend', resolve));
  return fileReader.result.split(',')[1] ?? '';
}

export const files = {
  pickPictures: () => pick('image/*'),
  pickFiles: () => pick(''),
  readBase64,
  readText: async (uri) => (await fetch(uri)).text(),
  discard: async (uri) => URL.revokeObjectURL(uri),
};
