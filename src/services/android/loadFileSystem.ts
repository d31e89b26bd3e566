export function loadFileSystem(): Promise<
  typeof import('@dr.pogodin/react-native-fs')
> {
  return import('@dr.pogodin/react-native-fs');
}
