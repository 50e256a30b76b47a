/** The header colors of src/styles/theme.ts, for the native resources that are shown before JavaScript runs. */
module.exports = {BRAND_COLOR: '#4f46e5', DARK_BRAND_COLOR: '#312e81'};
