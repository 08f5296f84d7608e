import { DeviceSection } from './DeviceSection.js';
import { LoginsSection } from './LoginsSection.js';
import { NetworkSection } from './NetworkSection.js';

export function DevPanel({ services }) {
  return (
    <>
      <LoginsSection />
      <NetworkSection services={services} />
      <DeviceSection services={services} />
    </>
  );
}
