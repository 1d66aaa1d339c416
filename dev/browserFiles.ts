import { deviceFiles, type FileService } from '../frontend/src/services/deviceFiles';

/** Expo's pickers work in a browser. Its file system and its camera permission do not. */
export const browserFiles: FileService = {
  async pickFiles(source, options) {
    const permission = source === 'camera' && (await navigator.permissions.query({ name: source }));
    if (permission && permission.state === 'denied') return 'denied';
    return deviceFiles.pickFiles(source, options);
  },
  async appendToForm(form, fieldName, { uri, name, contentType }) {
    const content = await (await fetch(uri)).blob();
    form.append(fieldName, new Blob([content], { type: contentType }), name);
  },
  viewFile: async ({ url }) => window.open(url, '_blank', 'noopener'),
  async shareFile({ url, name }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await (await fetch(url)).blob());
    link.download = name;
    link.click();
  },
};
