import {DomWebView, type DomWebViewRef} from '@expo/dom-webview';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {MINUTE_MS} from '../../../shared/time/durations';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useStableCallback} from '../../hooks/useStableCallback';
import {locateReliefPage} from '../../services/reliefPage';
import {NoGraphics} from './NoGraphics';
import {START_SCRIPT, type FromPage} from './relief/bridge';
import {PageLink} from './relief/PageLink';
import type {SurfaceProps} from './types';
import {useSkier} from './useSkier';

export {SURFACE_TRAITS} from './browser/traits';

/** A page that ends this often within a minute is not started again. */
const MOST_ENDINGS = 3;

function Skier({link}: {link: PageLink}): null {
  const skier = useSkier();
  useEffect(() => link.show({skier}), [link, skier]);
  return null;
}

/** The relief build's surface: the browser's renderer, in a web view. */
export function MapSurface({
  ref,
  name,
  pkg,
  choices,
  overlay,
  pins,
  initialCamera,
  viewport,
  isAwake: isInFront,
  ...handlers
}: SurfaceProps): ReactElement | null {
  const {resorts, services} = useRuntime();
  const {onForegroundChange, isForeground} = services.lifecycle;
  const isAwake =
    useSyncExternalStore(onForegroundChange, isForeground) && isInFront;
  const view = useRef<DomWebViewRef>(null);
  const camera = useRef(initialCamera);
  const endedAt = useRef<number[]>([]);
  const [source, setSource] = useState<{uri: string} | null>(null);
  const [canDraw, setCanDraw] = useState(true);

  const onMessage = useStableCallback((message: FromPage) => {
    switch (message.type) {
      case 'noGraphics':
        return setCanDraw(false);
      case 'camera':
        camera.current = message.camera;
        return handlers.onCameraChange(message.camera, message.isAtRest);
      case 'gesture':
        return handlers.onGesture();
      case 'tap':
        return handlers.onTap(message.at, message.feature);
      case 'longPress':
        return handlers.onLongPress(message.at);
      case 'pinPress': {
        const pin = pins.find(({id}) => id === message.pin.id);
        return pin && handlers.onPinPress(pin);
      }
    }
  });
  const link = useMemo(
    () =>
      new PageLink({
        pkg,
        packageBytes: resorts.bytesOf(pkg),
        camera: camera.current,
        runScript: script => view.current?.injectJavaScript(script),
        onMessage,
      }),
    [pkg, resorts, onMessage],
  );
  useImperativeHandle(ref, () => ({moveTo: link.moveTo.bind(link)}), [link]);

  const {locale, messages} = useIntl();
  const language = useMemo(
    () => ({locale, messages: messages as Record<string, string>}),
    [locale, messages],
  );
  useLayoutEffect(
    () =>
      link.show({name, language, choices, overlay, pins, viewport, isAwake}),
    [link, name, language, choices, overlay, pins, viewport, isAwake],
  );

  // Each package has a page of its own. A page that the system ended comes back once it is to be seen.
  useLayoutEffect(() => () => setSource(null), [link]);
  useEffect(() => {
    if (source || !isAwake) return;
    locateReliefPage().then(
      uri => setSource({uri}),
      () => setCanDraw(false),
    );
  }, [source, isAwake]);

  function onEnded(): void {
    const now = Date.now();
    endedAt.current = [...endedAt.current, now].filter(
      at => now - at < MINUTE_MS,
    );
    if (endedAt.current.length >= MOST_ENDINGS) setCanDraw(false);
    link.lose();
    // Android cannot use the same view again.
    setSource(null);
  }

  if (!canDraw) return <NoGraphics />;
  if (!source) return null;
  return (
    <>
      <DomWebView
        ref={view}
        source={source}
        containerStyle={StyleSheet.absoluteFill}
        style={styles.view}
        injectedJavaScript={START_SCRIPT}
        scrollEnabled={false}
        bounces={false}
        automaticallyAdjustContentInsets={false}
        contentInsetAdjustmentBehavior="never"
        onMessage={({nativeEvent}) => link.receive(nativeEvent.data)}
        onContentProcessDidTerminate={onEnded}
        onRenderProcessGone={onEnded}
      />
      <Skier link={link} />
    </>
  );
}

const styles = StyleSheet.create({view: {backgroundColor: 'transparent'}});
