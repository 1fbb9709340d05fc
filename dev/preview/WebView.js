import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/** react-native-webview as a frame of the same origin, with its message bridge. */
export function WebView({ ref, source, onMessage, onLoadEnd, style }) {
  const frame = useRef(null);
  const receive = useRef(null);
  receive.current = onMessage;

  useImperativeHandle(ref, () => ({
    postMessage: data => frame.current.contentWindow.postMessage(data),
  }));

  function connect() {
    frame.current.contentWindow.ReactNativeWebView = {
      postMessage: data => receive.current?.({ nativeEvent: { data } }),
    };
    onLoadEnd?.({ nativeEvent: { url: source.uri } });
  }

  return (
    <View style={[styles.view, style]}>
      <iframe ref={frame} src={source.uri} onLoad={connect} />
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });
