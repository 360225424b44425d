export { RootLayout as default } from '../navigation/RootLayout';
export { RecoveryScreen as ErrorBoundary } from '../screens/recovery/RecoveryScreen';
