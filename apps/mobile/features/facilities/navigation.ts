import type { FacilitySummary } from '@salpim/contract/facilities';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { openLink } from '../../lib/links';

type Destination = Pick<FacilitySummary, 'name' | 'lat' | 'lng'>;

export function openFacility(id: string): void {
  router.push(`/facilities/${id}`);
}

/** Opens the device's map app, or a web map where there is none. */
export function openDirections({ name, lat, lng }: Destination): void {
  // Parentheses delimit the label in a geo URI, and commas and slashes in the web link.
  const label = encodeURIComponent(name.replace(/[(),/]/g, ' ').trim());
  const openWebMap = () => openLink(`https://map.kakao.com/link/to/${label},${lat},${lng}`);
  const appUrl = Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}&q=${label}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
  });
  if (appUrl) openURL(appUrl).catch(openWebMap);
  else openWebMap();
}
