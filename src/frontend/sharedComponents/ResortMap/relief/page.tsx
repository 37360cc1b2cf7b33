// The script of the page in the web view. scripts/build/reliefPage.ts bundles it.
import './page.css';
import {strToU8} from 'fflate';
import {createRef, type ComponentProps} from 'react';
import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {decodePackage} from '../../../../shared/package/codec';
import {canDraw} from '../browser/canDraw';
import {startWorkers} from '../browser/startWorkers';
import type {SurfaceHandle} from '../types';
import {
  messageCodec,
  type FromPage,
  type PageGlobals,
  type ToPage,
} from './bridge';
import {ReliefPage} from './ReliefPage';

declare const MAP_WORKER_SOURCE: string;
declare const ReactNativeWebView: {postMessage(text: string): void};

type PageProps = ComponentProps<typeof ReliefPage>;

// A page from a file can start only a classic worker, from a blob. This ending makes MapLibre ask for one.
const worker = new Blob([MAP_WORKER_SOURCE], {type: 'text/javascript'});
startWorkers(`${URL.createObjectURL(worker)}#.cjs`);

const root = createRoot(document.getElementById('root')!);
const surface = createRef<SurfaceHandle>();
let codec = messageCodec<FromPage, ToPage>(null);
let props: Partial<PageProps> = {};
let hasStarted = false;

function post(message: FromPage): void {
  ReactNativeWebView.postMessage(codec.encode(message));
}

Object.assign(window, {
  startMap() {
    if (!hasStarted) post({type: canDraw() ? 'started' : 'noGraphics'});
    hasStarted = true;
  },
  receiveMessage(text) {
    const message = codec.decode(text);
    if (message.type === 'open') {
      const pkg = decodePackage(strToU8(atob(message.packageBase64), true));
      codec = messageCodec(pkg);
      props = {
        ref: surface,
        pkg,
        initialCamera: message.camera,
        post,
        skier: null,
      };
    } else if (message.type === 'show') {
      props = {...props, ...message.changes};
      document.documentElement.lang = props.language?.locale ?? '';
      // At once, so that a move that follows has the padding that came before it.
      flushSync(() => root.render(<ReliefPage {...(props as PageProps)} />));
    } else {
      surface.current?.moveTo(message.camera, message.durationMs);
    }
  },
} satisfies PageGlobals);
