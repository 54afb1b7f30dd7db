import { useEffect, useId, useState } from 'react';
import { fonts } from '@/constants';
import { useDependencies } from '@/lib/dependencies';
import { useTheme } from '@/lib/theme';
import { type Camera, getOffset, type Size } from './mercator';

const SETTLE_DELAY_MS = 60;
/** Closer than this the layers have no detail, so land gets a grid that shows movement. */
const MIN_TEXTURED_WORLD_SIZE = 2 ** 20;

/** The response of dev/server/base_map_routes.py, and the camera that it was drawn for. */
interface BaseMap {
  camera: Camera;
  paths: Record<'states' | 'urban_areas' | 'lakes' | 'roads' | 'borders', string>;
  labels: { text: string; x: number; y: number }[];
}

interface BaseMapProps {
  camera: Camera;
  size: Size;
}

/** Keeps the previous map while the camera moves, and when the server is unreachable. */
function useBaseMap(camera: Camera) {
  const { baseUrl } = useDependencies().api;
  const [baseMap, setBaseMap] = useState<BaseMap>();
  const [failedCamera, setFailedCamera] = useState<Camera>();
  useEffect(() => {
    const controller = new AbortController();
    const { lat, lng, worldSize } = camera;
    const url = `${baseUrl}/dev/base-map?lat=${lat}&lng=${lng}&worldSize=${worldSize}`;
    async function loadBaseMap() {
      const response = await fetch(url, { signal: controller.signal });
      if (response.ok) setBaseMap({ ...(await response.json()), camera });
      else setFailedCamera(camera);
    }
    const timer = setTimeout(
      () => loadBaseMap().catch(() => setFailedCamera(camera)),
      SETTLE_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [baseUrl, camera]);
  return { baseMap, isLoading: camera !== baseMap?.camera && camera !== failedCamera };
}

function Layers({ baseMap, camera, size }: BaseMapProps & { baseMap: BaseMap }) {
  const { colors } = useTheme();
  const patternId = useId();
  const { paths, labels } = baseMap;
  const { x, y } = getOffset(camera, baseMap.camera);
  const scale = camera.worldSize / baseMap.camera.worldSize;
  return (
    <g
      transform={`translate(${size.width / 2 + x} ${size.height / 2 + y}) scale(${scale})`}
      fill="none"
      strokeLinejoin="round"
    >
      <path d={paths.states} fill={colors.mapLand} stroke={colors.border} />
      <path d={paths.urban_areas} fill={colors.elevated} fillOpacity={0.3} />
      {camera.worldSize > MIN_TEXTURED_WORLD_SIZE && (
        <>
          <pattern
            id={patternId}
            width={44}
            height={28}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(-32)"
          >
            <path d="M0 28V0H44" stroke={colors.mapRoad} strokeWidth={2} strokeOpacity={0.5} />
          </pattern>
          <path d={paths.states} fill={`url(#${patternId})`} />
        </>
      )}
      <path d={paths.lakes} fill={colors.mapWater} />
      <path d={paths.roads} stroke={colors.mapRoad} strokeWidth={2} />
      <path d={paths.borders} stroke={colors.textSecondary} strokeOpacity={0.5} />
      <g fill={colors.textSecondary} fontFamily={fonts.regular} fontSize={11} textAnchor="middle">
        {labels.map((label) => (
          <text key={`${label.x}/${label.y}`} x={label.x} y={label.y}>
            {label.text}
          </text>
        ))}
      </g>
    </g>
  );
}

/** Land, water, main roads, borders and city names. It has no streets. */
export function PreviewBaseMap({ camera, size }: BaseMapProps) {
  const { colors } = useTheme();
  const { baseMap, isLoading } = useBaseMap(camera);
  return (
    <svg
      aria-hidden="true"
      data-testid={isLoading ? 'loading-base-map' : undefined}
      width={size.width}
      height={size.height}
      style={{
        position: 'absolute',
        pointerEvents: 'none',
        background: baseMap && colors.mapWater,
      }}
    >
      {baseMap && <Layers baseMap={baseMap} camera={camera} size={size} />}
    </svg>
  );
}
