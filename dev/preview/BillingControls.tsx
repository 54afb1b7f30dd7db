import type { CSSProperties } from 'react';
import { fakeBilling } from '../fakeBilling';

declare global {
  interface Window {
    /** Lets an end-to-end test make the fake store decline. */
    rollcallBilling: { isDeclining: boolean };
  }
}

window.rollcallBilling = fakeBilling;

async function lapsePro(): Promise<void> {
  await fakeBilling.lapse();
  window.location.reload();
}

/** The rows of the device panel that steer the fake store. */
export function BillingControls({ rowStyle }: { rowStyle: CSSProperties }) {
  return (
    <>
      <label style={rowStyle}>
        Decline purchases
        <input
          type="checkbox"
          onChange={({ target }) => {
            fakeBilling.isDeclining = target.checked;
          }}
        />
      </label>
      <button type="button" onClick={lapsePro}>
        End Pro now
      </button>
    </>
  );
}
