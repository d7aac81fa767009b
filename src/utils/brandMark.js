/** The Mahalla mark: a map pin with a dome's point, holding an eight-pointed star. */
export const BRAND_MARK = {
  width: 100,
  height: 132,
  pinPath: 'M50 2C56 20 98 32 98 66C98 92 66 112 50 130C34 112 2 92 2 66C2 32 44 20 50 2Z',
  starPath:
    'M50 38l8.2 8.2h11.6v11.6l8.2 8.2-8.2 8.2v11.6H58.2L50 94l-8.2-8.2H30.2V74.2L22 66l8.2-8.2V46.2h11.6Z',
  dot: { cx: 50, cy: 66, r: 8.5 },
};
