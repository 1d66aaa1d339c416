const { expo } = require('../frontend/app.json');

// The app's own configuration, with its asset paths rebased and the browser preview added.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../frontend/assets/'));

module.exports = { ...config, platforms: [...expo.platforms, 'web'], web: { output: 'single' } };
