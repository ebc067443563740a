const { withMainActivity } = require('expo/config-plugins');
const { insertBefore } = require('./insert-before');

const IMPORTS = `import android.content.Intent
import android.net.Uri
`;

const ON_CREATE_CODE = `rewriteRationaleIntent(intent)
    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) setRecentsScreenshotEnabled(false)
    `;

const METHODS = `private fun rewriteRationaleIntent(intent: Intent) {
    val rationaleActions = listOf("androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE", "android.intent.action.VIEW_PERMISSION_USAGE")
    if (intent.action !in rationaleActions) return
    intent.action = Intent.ACTION_VIEW
    intent.data = Uri.parse("daymark://privacy-policy")
  }

  override fun onNewIntent(intent: Intent) {
    rewriteRationaleIntent(intent)
    super.onNewIntent(intent)
  }

  `;

/**
 * Turns Health Connect's request for the privacy policy into a URL, which is all that React Native reports,
 * and keeps the app's picture out of the app switcher, which Android takes before JavaScript can draw a cover.
 */
module.exports = function withDaymarkMainActivity(config) {
  return withMainActivity(config, (modConfig) => {
    let { contents } = modConfig.modResults;
    contents = insertBefore(contents, 'import android.os.Build', IMPORTS);
    contents = insertBefore(contents, 'super.onCreate(null)', ON_CREATE_CODE);
    contents = insertBefore(contents, 'override fun onCreate', METHODS);
    modConfig.modResults.contents = contents;
    return modConfig;
  });
};
