// What a release refuses to be built with. A shipped app cannot be told a
// better address later.
type Environment = Record<string, string | undefined>;

const THIS_DEVICE = /^(localhost|.*\.localhost|127\..*|0\.0\.0\.0|\[::1?\])$/;

function addressProblem(address: string | undefined): string | undefined {
  if (!address) {
    return 'is not set';
  }
  const url = URL.parse(address);
  if (url?.protocol !== 'https:') {
    return 'must begin with https://';
  }
  if (THIS_DEVICE.test(url.hostname)) {
    return 'names the phone itself';
  }
  return address.replace(/\/$/, '') === url.origin
    ? undefined
    : `must be an origin alone, written as ${url.origin}`;
}

export function releaseProblems(environment: Environment): string[] {
  const address = addressProblem(environment.EXPO_PUBLIC_API_ORIGIN);
  const instantAlerts = environment.EXPO_PUBLIC_INSTANT_ALERTS || 'on';
  return [
    ...(address ? [`EXPO_PUBLIC_API_ORIGIN ${address}.`] : []),
    ...(['on', 'off'].includes(instantAlerts)
      ? []
      : ['EXPO_PUBLIC_INSTANT_ALERTS must be "on" or "off".']),
  ];
}
