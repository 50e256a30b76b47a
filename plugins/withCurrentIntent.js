/**
 * Shares and links are read from the activity's intent. When Android restores a task whose process it has killed, that
 * is the task's first intent again, and React Native drops a new one that arrives before JavaScript has loaded.
 */
const {
  AndroidConfig,
  CodeGenerator,
  withMainActivity,
} = require('expo/config-plugins');

const INSERTIONS = [
  {
    tag: 'discard-replayed-intent',
    anchor: /override fun onCreate\(/,
    newSrc: `\
    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent = Intent(Intent.ACTION_MAIN)
    }`,
  },
  {
    tag: 'store-new-intent',
    anchor: /class MainActivity\b/,
    newSrc: `\
  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

const insertCode = (src, insertion) =>
  CodeGenerator.mergeContents({...insertion, src, offset: 1, comment: '//'})
    .contents;

module.exports = config =>
  withMainActivity(config, modConfig => {
    const {modResults} = modConfig;
    modResults.contents = AndroidConfig.CodeMod.addImports(
      INSERTIONS.reduce(insertCode, modResults.contents),
      ['android.content.Intent'],
      false,
    );
    return modConfig;
  });
