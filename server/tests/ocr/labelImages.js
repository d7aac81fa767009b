import sharp from 'sharp';

const MARGIN = 40;

/** Returns a PNG of a label with the given lines of text. */
export async function renderLabel(
  text,
  { font = 'DejaVu Sans Condensed 26', color = 'black', background = 'white' } = {},
) {
  const markup = `<span foreground="${color}">${text}</span>`;
  const lettering = await sharp({ text: { text: markup, font, rgba: true } })
    .png()
    .toBuffer();
  return sharp(lettering)
    .flatten({ background })
    .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background })
    .png()
    .toBuffer();
}

export function joinImages(images, { across }) {
  return sharp(images, { join: { across, background: 'white' } })
    .png()
    .toBuffer();
}

/** Returns the label as it looks on a jar: its rows sag, and one side is in shadow. */
export async function wrapAroundJar(image) {
  const { data, info } = await sharp(image).greyscale().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const pixels = data.map((_, index) => {
    const position = (index % width) / width;
    const sag = Math.round(MARGIN * Math.sin(Math.PI * position) * 0.8);
    return (data[index - sag * width] ?? 255) * (1 - 0.75 * position);
  });
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .blur(0.7)
    .jpeg()
    .toBuffer();
}
