import { useLocalSearchParams } from 'expo-router';

export function useOptionalRouteParameter(name: string): string | null {
  const value = useLocalSearchParams()[name];
  return typeof value === 'string' ? value : null;
}

/** Returns a parameter of the route's path. */
export function useRouteParameter(name: string): string {
  const value = useOptionalRouteParameter(name);
  if (value === null) throw new Error(`the route has no parameter ${name}`);
  return value;
}
