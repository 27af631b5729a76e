// Runs scripts/checkRelease.ts in Gradle and Xcode release builds. Debug builds and `expo export` do not run it.
import { withAppBuildGradle, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const GRADLE_TASK = `
def checkReleaseInputs = tasks.register("checkReleaseInputs", Exec) {
    workingDir = rootDir.parentFile
    commandLine "node", "--import", "tsx", "scripts/checkRelease.ts", "android"
}
tasks.matching { it.name == "preReleaseBuild" }.configureEach { dependsOn checkReleaseInputs }
`;

const XCODE_PHASE_NAME = 'Check release inputs';
const XCODE_SCRIPT_LINES = [
  'case "$CONFIGURATION" in *Debug*) exit 0 ;; esac',
  '. "$PROJECT_DIR/.xcode.env"',
  'if [ -f "$PROJECT_DIR/.xcode.env.local" ]; then . "$PROJECT_DIR/.xcode.env.local"; fi',
  'cd "$PROJECT_DIR/.." && "$NODE_BINARY" --import tsx scripts/checkRelease.ts ios',
];

const withReleaseCheck: ConfigPlugin = (config) => {
  config = withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(GRADLE_TASK)) modConfig.modResults.contents += GRADLE_TASK;
    return modConfig;
  });

  return withXcodeProject(config, (modConfig) => {
    const { modResults: project } = modConfig;
    if (!project.pbxItemByComment(XCODE_PHASE_NAME, 'PBXShellScriptBuildPhase')) {
      project.addBuildPhase([], 'PBXShellScriptBuildPhase', XCODE_PHASE_NAME, project.getFirstTarget().uuid, {
        shellPath: '/bin/sh',
        shellScript: XCODE_SCRIPT_LINES.join('\\n'),
      });
    }
    return modConfig;
  });
};

export default withReleaseCheck;
