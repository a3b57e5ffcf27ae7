/** Loads a sharper part of the orthophoto once the view has stopped moving. */

const IDLE_DELAY_MS = 250;
const MAX_SIZE_M = 1000;

export function createDetailLoader(image, url, plane) {
  let timer;
  let latestHref;

  function loadDetail({ x, y, width, height }) {
    const size = Math.ceil(Math.max(width, height));
    if (size > MAX_SIZE_M) return;
    const query = new URLSearchParams({ ...plane.unproject({ x, y }), size_m: size });
    const loader = new Image();
    const href = (latestHref = `${url}?${query}`);
    loader.onload = () => {
      if (href !== latestHref) return;
      const attributes = { href, x: x - size / 2, y: y - size / 2, width: size, height: size };
      for (const [name, value] of Object.entries(attributes)) image.setAttribute(name, value);
    };
    loader.src = href;
  }

  return (view) => {
    clearTimeout(timer);
    timer = setTimeout(loadDetail, IDLE_DELAY_MS, view);
  };
}
