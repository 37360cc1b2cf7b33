export type GuidanceServices = object;

export function createGuidanceServices(): GuidanceServices {
  return {};
}
