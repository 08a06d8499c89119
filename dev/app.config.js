import product from '../app.config.js';

// Asset paths are relative to the project, and this one sits a folder below the product's.
export default JSON.parse(JSON.stringify(product).replaceAll('"./assets/', '"../assets/'));
