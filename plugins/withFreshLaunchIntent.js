const { AndroidConfig, CodeGenerator, withMainActivity } = require('expo/config-plugins');

const DISCARD_HANDLED_INTENT = `\
    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) setIntent(Intent(Intent.ACTION_MAIN))`;

const KEEP_NEW_INTENT = `\
  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

function insertBefore(src, anchor, tag, newSrc) {
  return CodeGenerator.mergeContents({ src, newSrc, anchor, tag, offset: 0, comment: '  //' })
    .contents;
}

/**
 * Android recreates an activity with the intent that first launched it, whose file would be
 * imported again. A new file then arrives in `onNewIntent`, which React Native drops while it is
 * starting. With this plugin, `getInitialURL` returns the new file and never the handled one.
 */
module.exports = function withFreshLaunchIntent(config) {
  return withMainActivity(config, (modConfig) => {
    let source = modConfig.modResults.contents;
    source = AndroidConfig.CodeMod.addImports(source, ['android.content.Intent'], false);
    source = insertBefore(source, /super\.onCreate\(/, 'handled-intent', DISCARD_HANDLED_INTENT);
    source = insertBefore(source, /override fun onCreate\(/, 'new-intent', KEEP_NEW_INTENT);
    modConfig.modResults.contents = source;
    return modConfig;
  });
};
