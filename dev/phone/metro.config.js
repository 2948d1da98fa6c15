const path = require('node:path');
const app = require('../../apps/mobile/metro.config');

// A debug build asks Metro for the `index` of its project root, so it runs this folder's entry.
module.exports = {
  ...app,
  projectRoot: __dirname,
  watchFolders: [...app.watchFolders, app.projectRoot, path.dirname(__dirname)],
};
