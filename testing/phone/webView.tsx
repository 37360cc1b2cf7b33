import {createElement, useEffect, useImperativeHandle, useState} from 'react';
import {runInNewContext} from 'node:vm';
import {Platform} from 'react-native';

/** Every page that has been loaded, the newest last. */
export const pages = [];

export const graphics = {hasWebGl: true};

/** A web view whose page only records. As on a phone, a script that comes before the page has loaded is lost. */
function DomWebView({ref, ...props}) {
  const [page] = useState(() => ({
    uri: props.source.uri,
    isOpen: true,
    isLoaded: false,
    /** The text of each message, and the messages themselves. */
    texts: [],
    messages: [],
    post: message =>
      page.props.onMessage({nativeEvent: {data: JSON.stringify(message)}}),
    /** The system ends the page's process. */
    end() {
      page.isLoaded = false;
      page.props[
        Platform.OS === 'ios'
          ? 'onContentProcessDidTerminate'
          : 'onRenderProcessGone'
      ]({nativeEvent: {}});
    },
  }));
  page.props = props;
  const [run] = useState(() => script => {
    const window = {
      startMap: () =>
        page.post({type: graphics.hasWebGl ? 'started' : 'noGraphics'}),
      receiveMessage(text) {
        page.texts.push(text);
        page.messages.push(JSON.parse(text));
      },
    };
    if (page.isLoaded) runInNewContext(script, {window});
  });
  useImperativeHandle(ref, () => ({injectJavaScript: run}), [run]);
  useEffect(() => {
    pages.push(page);
    const timer = setTimeout(() => {
      page.isLoaded = true;
      run(page.props.injectedJavaScript);
    }, 10);
    return () => {
      clearTimeout(timer);
      page.isOpen = false;
    };
  }, [page, run]);
  return createElement('WebView');
}

export const webViewLibrary = {DomWebView};
