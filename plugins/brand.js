/** Colors of src/styles/theme.ts, for the native resources that JavaScript does not draw. */
module.exports = {
  BRAND_COLOR: '#4f46e5',
  DARK_BRAND_COLOR: '#312e81',
  DARK_ACCENT_COLOR: '#a5b4fc',
};
