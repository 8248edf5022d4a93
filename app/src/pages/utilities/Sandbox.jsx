import { useMemo } from 'react';
import { WebView } from 'react-native-webview';
import { asAttribute } from '../../../../domain/utilities/page.js';

// The page around the utility is ours. Its policy keeps the frame from going to any address.
const around = (page, title) => `<!doctype html>
<meta http-equiv="Content-Security-Policy" content="frame-src 'none'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<script>onmessage = ({ data }) => typeof data === 'string' && ReactNativeWebView.postMessage(data);</script>
<iframe sandbox="allow-scripts" style="position: fixed; inset: 0; width: 100%; height: 100%; border: 0"
  title=${asAttribute(title)} srcdoc=${asAttribute(page)}></iframe>`;

// An address outside this list would be handed to the phone's browser, so all come to `isOwnPage` to be refused.
const EVERY_ORIGIN = ['*'];
const isOwnPage = ({ url }) => url.startsWith('about:');

/** Runs `page` with no network and no storage. `onMessage` gets what it posts. */
const Sandbox = ({ page, title, onMessage }) => {
  const source = useMemo(() => ({ html: around(page, title) }), [page, title]);
  return (
    <WebView
      source={source}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      incognito
      domStorageEnabled={false}
      allowFileAccess={false}
      allowsLinkPreview={false}
      mediaCapturePermissionGrantType="deny"
      style={{ backgroundColor: 'transparent' }}
    />
  );
};

export default Sandbox;
