import serverConfig from '../../server/rolldown.config.js';

// Paths are relative to server/. The output stays there, beside the migrations and the server's dependencies.
export default {
  ...serverConfig,
  input: '../dev/server/main.ts',
  output: {...serverConfig.output, dir: '.dev', cleanDir: false},
};
