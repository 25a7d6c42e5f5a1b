import type { Cluster, Clusters, Unit } from './cluster';

const VOLTS = 230;
const STEPS_PER_KWH = 100;

function electricalMeasurement({ device, state }: Unit): Cluster {
  const watts = (): number => state().watts ?? 0;
  return {
    attributes: {
      // The catalogue only binds the double socket's cluster, and counts on it to report by itself.
      activePower: {
        get: () => Math.round(watts()),
        reportsUnasked: device.kind === 'doubleSocket',
      },
      rmsCurrent: {
        get: () => Math.round(watts() / VOLTS * 1000),
      },
      rmsVoltage: VOLTS,
      acPowerMultiplier: 1,
      acPowerDivisor: 1,
      acCurrentMultiplier: 1,
      acCurrentDivisor: 1000,
      acVoltageMultiplier: 1,
      acVoltageDivisor: 1,
    },
  };
}

function metering({ state }: Unit): Cluster {
  return {
    attributes: {
      currentSummDelivered: {
        get: () => Math.round((state().meterKwh ?? 0) * STEPS_PER_KWH),
      },
      unitOfMeasure: 0,
      multiplier: 1,
      divisor: STEPS_PER_KWH,
    },
  };
}

export function meterClusters(unit: Unit): Clusters {
  const { capabilities, meter } = unit.device.model;
  return {
    ...(capabilities.includes('power') && {
      haElectricalMeasurement: electricalMeasurement(unit),
    }),
    ...(meter && {
      seMetering: metering(unit),
    }),
  };
}
