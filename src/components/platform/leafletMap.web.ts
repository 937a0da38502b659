import { control, map as createMap, tileLayer } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import './leafletMap.web.css';
import type { Position } from '../../utils/device/types';
import type { Tiles } from './tiles.web';

const osmLink =
  '<a href="https://www.openstreetmap.org/copyright" target="_blank">OpenStreetMap</a>';
const streetZoom = 16;

export interface WebMap {
  moveTo: (position: Position) => void;
  remove: () => void;
}

interface Options {
  centre: Position;
  tiles: Tiles;
  zoomInTitle: string;
  zoomOutTitle: string;
  onSettle: (position: Position) => void;
}

/** Leaflet takes HTML. OpenStreetMap asks for a link wherever it is named. */
function creditAsHtml(credit: string): string {
  const text = Object.assign(document.createElement('span'), { textContent: credit });
  return text.innerHTML.replace('OpenStreetMap', osmLink);
}

export function showMap(
  element: HTMLElement,
  { centre, tiles, onSettle, ...titles }: Options,
): WebMap {
  const map = createMap(element, {
    center: centre,
    zoom: streetZoom,
    zoomControl: false,
    // Zooming must not move the pin, and the wheel belongs to the form around the map.
    doubleClickZoom: 'center',
    touchZoom: 'center',
    scrollWheelZoom: false,
    // Leaflet would measure on every window resize, and a screen hidden behind another has no size.
    trackResize: false,
  });
  map.attributionControl.setPrefix(false);
  control.zoom(titles).addTo(map);
  tileLayer(tiles.mapTileUrl, {
    attribution: creditAsHtml(tiles.mapTileCredit),
    maxZoom: 19,
    // OpenStreetMap refuses requests that do not say which site they come from.
    referrerPolicy: 'origin',
  }).addTo(map);

  const report = (): void => {
    const { lat, lng } = map.getCenter().wrap();
    onSettle({ lat, lng });
  };
  map.on('moveend', report);

  const resizes = new ResizeObserver(() => {
    if (element.clientWidth === 0) return;
    // A new size shifts the centre by part of a pixel, which is not the user moving the pin.
    const kept = map.getCenter();
    map.off('moveend', report).invalidateSize();
    map.setView(kept, map.getZoom(), { animate: false }).on('moveend', report);
  });
  resizes.observe(element);

  return {
    moveTo: (position) => void map.setView(position, streetZoom, { animate: false }),
    remove() {
      resizes.disconnect();
      map.remove();
    },
  };
}
