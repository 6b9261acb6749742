import { PORTS, type Port } from '../reference/ports';

type Position = Pick<Port, 'latitude' | 'longitude'>;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** The cosine of the great-circle angle: 1 for the same position, -1 for its antipode. */
function calculateAngleCosine(first: Position, second: Position): number {
  const firstLatitude = first.latitude * RADIANS_PER_DEGREE;
  const secondLatitude = second.latitude * RADIANS_PER_DEGREE;
  const longitudeDifference = (first.longitude - second.longitude) * RADIANS_PER_DEGREE;
  return (
    Math.sin(firstLatitude) * Math.sin(secondLatitude) +
    Math.cos(firstLatitude) * Math.cos(secondLatitude) * Math.cos(longitudeDifference)
  );
}

export function findNearestPort(position: Position): Port {
  return PORTS.reduce((nearestPort, port) =>
    calculateAngleCosine(position, port) > calculateAngleCosine(position, nearestPort)
      ? port
      : nearestPort,
  );
}
