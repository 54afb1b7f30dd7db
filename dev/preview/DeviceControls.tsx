import { type CSSProperties, type FormEvent, useSyncExternalStore } from 'react';
import type { LocationPermission } from '@/lib/device/location';
import { VENICE_BEACH } from '../simulatedDevice';
import { BillingControls } from './BillingControls';
import { previewDevice, setDevice } from './previewDevice';

const PERMISSIONS: LocationPermission[] = ['granted', 'undetermined', 'denied'];

const POSITION_FIELDS = [
  { name: 'lat', label: 'Latitude', min: -90, max: 90 },
  { name: 'lng', label: 'Longitude', min: -180, max: 180 },
  { name: 'accuracyMeters', label: 'Accuracy (m)', min: 0, max: 10_000 },
] as const;

function submitPosition(event: FormEvent<HTMLFormElement>): void {
  event.preventDefault();
  const form = new FormData(event.currentTarget);
  const readNumber = (name: string) => Number(form.get(name));
  const position = {
    lat: readNumber('lat'),
    lng: readNumber('lng'),
    accuracyMeters: readNumber('accuracyMeters'),
  };
  setDevice({ position });
}

/** A fold-out panel in the status bar's place, which sets the position and the network. */
export function DeviceControls() {
  const device = useSyncExternalStore(previewDevice.subscribe, previewDevice.getState);

  return (
    <details style={styles.panel}>
      <summary style={styles.summary}>Device{device.isOffline && ' · offline'}</summary>
      <form style={styles.form} onSubmit={submitPosition}>
        {POSITION_FIELDS.map(({ name, label, min, max }) => (
          <label key={name} style={styles.row}>
            {label}
            <input
              name={name}
              type="number"
              step="any"
              min={min}
              max={max}
              required
              defaultValue={(device.position ?? VENICE_BEACH)[name]}
              style={styles.input}
            />
          </label>
        ))}
        <button type="submit">Set position</button>
        <label style={styles.row}>
          Permission
          <select
            value={device.locationPermission}
            onChange={({ target }) =>
              setDevice({ locationPermission: target.value as LocationPermission })
            }
          >
            {PERMISSIONS.map((permission) => (
              <option key={permission}>{permission}</option>
            ))}
          </select>
        </label>
        <label style={styles.row}>
          Offline
          <input
            type="checkbox"
            checked={device.isOffline}
            onChange={({ target }) => setDevice({ isOffline: target.checked })}
          />
        </label>
        <BillingControls rowStyle={styles.row} />
      </form>
    </details>
  );
}

const styles = {
  panel: {
    position: 'fixed',
    top: 0,
    left: '50%',
    transform: 'translateX(-50%)',
    borderRadius: '0 0 12px 12px',
    background: '#000',
    color: '#fff',
    colorScheme: 'dark',
    font: '12px system-ui',
  },
  summary: { padding: '4px 16px', cursor: 'pointer', textAlign: 'center' },
  form: { display: 'grid', gap: 8, padding: 12, width: 220 },
  row: { display: 'flex', alignItems: 'center', justifyContent: 'space-between' },
  input: { width: 110 },
} satisfies Record<string, CSSProperties>;
