export function getApiBaseUrl(): string {
  return parseApiBaseUrl(process.env.EXPO_PUBLIC_API_BASE_URL, __DEV__);
}

export function parseApiBaseUrl(value: string | undefined, allowsHttp: boolean): string {
  const pattern = allowsHttp ? /^https?:\/\/./ : /^https:\/\/./;
  if (!value || !pattern.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_BASE_URL must be an https:// URL, received "${value ?? ''}"`);
  }
  return value.replace(/\/+$/, '');
}
