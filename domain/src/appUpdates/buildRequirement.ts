import * as z from 'zod/mini';

/** The installed app. */
export interface AppBuild {
  platform: 'android' | 'ios';
  /** `versionCode` on Android and `CFBundleVersion` on iOS. */
  buildNumber: number;
}

/** The operator types these fields into the Firebase console, where a new field is a string. */
export const buildRequirementSchema = z.object({
  /** An `AppBuild` platform. */
  id: z.string(),
  minBuildNumber: z.coerce.number(),
  storeUrl: z.string().check(z.startsWith('https://')),
});
export type BuildRequirement = z.infer<typeof buildRequirementSchema>;

export function isUpdateRequired(
  { buildNumber }: AppBuild,
  requirement: BuildRequirement,
): boolean {
  return buildNumber < requirement.minBuildNumber;
}
