import { geohashForLocation } from 'geofire-common';

import type { Area } from '../areas/area';
import { getCentroid } from '../areas/centroid';
import type { Coordinates } from '../position';

// Five decimals of a degree are about 1 m.
const CENTROID_DECIMAL_COUNT = 5;

function getActiveGpCoordinates(area: Area): Coordinates | null {
  return area.type === 'gp' && !area.isArchived ? getCentroid(area) : null;
}

function getMeanDegrees(values: number[]): number | null {
  if (values.length === 0) return null;
  // Floating-point addition depends on order, and the order of rows must not change a stored centroid.
  const sortedValues = [...values].sort((first, second) => first - second);
  const mean = sortedValues.reduce((sum, value) => sum + value) / values.length;
  return Number(mean.toFixed(CENTROID_DECIMAL_COUNT));
}

function groupCoordinatesByAncestorId(areas: Area[]): Map<string | null, Coordinates[]> {
  const groups = new Map<string | null, Coordinates[]>();
  for (const area of areas) {
    const coordinates = getActiveGpCoordinates(area);
    if (!coordinates) continue;
    for (const ancestorId of [area.districtId, area.blockId]) {
      const group = groups.get(ancestorId) ?? [];
      group.push(coordinates);
      groups.set(ancestorId, group);
    }
  }
  return groups;
}

/** Sets the geohash of each GP in `areas`, and the centroid of each block and district to the mean of its GPs. */
export function deriveAreaLocations(areas: Area[]): Area[] {
  const coordinatesByAncestorId = groupCoordinatesByAncestorId(areas);
  return areas.map((area) => {
    if (area.type === 'gp') {
      const coordinates = getActiveGpCoordinates(area);
      return { ...area, geohash: coordinates && geohashForLocation([coordinates.lat, coordinates.lng]) };
    }
    const gpCoordinates = coordinatesByAncestorId.get(area.id) ?? [];
    return {
      ...area,
      centroidLat: getMeanDegrees(gpCoordinates.map(({ lat }) => lat)) ?? area.centroidLat,
      centroidLng: getMeanDegrees(gpCoordinates.map(({ lng }) => lng)) ?? area.centroidLng,
    };
  });
}
