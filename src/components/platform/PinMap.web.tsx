import { useContext, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useT } from '../../utils/i18n';
import { Text } from '../ui/Text';
import type { WebMap } from './leafletMap.web';
import { PinFrame } from './PinFrame';
import { TilesContext } from './tiles.web';
import type { PinMapProps } from './types';
import { usePinPosition } from './usePinPosition';

export const isMapAvailable: boolean = true;

// Its own stacking context keeps Leaflet's layers under the pin.
const fill = { position: 'absolute', inset: 0, zIndex: 0, background: 'none' } as const;

export function PinMap(props: PinMapProps): ReactElement | null {
  const t = useT();
  const tiles = useContext(TilesContext);
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<WebMap>();
  const [hasFailed, setFailed] = useState(false);
  const onSettle = useEffectEvent(usePinPosition(props, map?.moveTo));
  const startingOptions = useEffectEvent(() => ({
    centre: props.centre,
    zoomInTitle: t('pickers.zoomIn'),
    zoomOutTitle: t('pickers.zoomOut'),
  }));

  useEffect(() => {
    if (!tiles) return undefined;
    let shown: WebMap | undefined;
    let isMounted = true;
    // Most visits never see a map, so Leaflet is fetched only now.
    import('./leafletMap.web').then(
      ({ showMap }) => {
        if (!isMounted || !element.current) return;
        shown = showMap(element.current, {
          ...startingOptions(),
          tiles,
          onSettle: (to) => onSettle(to),
        });
        setMap(shown);
      },
      () => setFailed(true),
    );
    return () => {
      isMounted = false;
      shown?.remove();
    };
  }, [tiles]);

  if (hasFailed || !tiles) return <Text quiet>{t('pickers.mapFailed')}</Text>;
  return (
    <PinFrame>
      <div ref={element} role="application" aria-label={t('pickers.map')} style={fill} />
    </PinFrame>
  );
}
