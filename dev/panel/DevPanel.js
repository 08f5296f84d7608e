import { BiometricsSection } from './BiometricsSection.js';
import { DeviceSection } from './DeviceSection.js';
import { LoginsSection } from './LoginsSection.js';
import { NetworkSection } from './NetworkSection.js';
import { NfcSection } from './NfcSection.js';
import { PhotoSection } from './PhotoSection.js';
import { PushSection } from './PushSection.js';

export function DevPanel({ services }) {
  return (
    <>
      <LoginsSection />
      <NetworkSection services={services} />
      <DeviceSection services={services} />
      <NfcSection services={services} />
      <BiometricsSection services={services} />
      <PhotoSection services={services} />
      <PushSection services={services} />
    </>
  );
}
