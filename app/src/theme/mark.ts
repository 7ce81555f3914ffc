/** The app's mark, a prompt whose cursor is a pulse. After a change, `npm run icons` draws the icons again. */
export const mark = {
  side: 48,
  cornerRadius: 11,
  path: 'M10 16l8 8-8 8M21 32h4l4-14 4 14h5',
  strokeWidth: 3.5,
};
