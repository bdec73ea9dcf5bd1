import { type ReactElement, useEffect, useRef } from 'react'
import { AppState, type AppStateStatus, View } from 'react-native'
import { WebView } from 'react-native-webview'
import { useStore } from 'zustand'

import { engine } from '@/services/engine/engine.service'
import { setEngineAwake } from '@/services/engine/engine-host.service'
import {
  type PageLink,
  pageLinkStore,
} from '@/services/engine/phone/engine-page.service'

const follow = (state: AppStateStatus): void => {
  setEngineAwake(state !== 'background')
  engine.warmUp()
}

const EngineWebView = ({ url, receive, fail }: PageLink): ReactElement => {
  const view = useRef<WebView>(null)
  const onKilled = (): void => fail("the WebView's process ended")
  return (
    <WebView
      ref={view}
      source={{ uri: url }}
      onMessage={({ nativeEvent }) =>
        receive(nativeEvent.data, (json) => view.current?.postMessage(json))
      }
      onError={({ nativeEvent }) => fail(nativeEvent.description)}
      onHttpError={({ nativeEvent }) =>
        fail(`status ${nativeEvent.statusCode}`)
      }
      onContentProcessDidTerminate={onKilled}
      onRenderProcessGone={onKilled}
    />
  )
}

/** Holds the engine's workers on a phone, as Hermes has no WebAssembly. Mount it once. */
export const EngineHost = (): ReactElement => {
  const link = useStore(pageLinkStore)

  useEffect(() => {
    follow(AppState.currentState)
    const subscription = AppState.addEventListener('change', follow)
    return () => {
      subscription.remove()
      setEngineAwake(false)
    }
  }, [])

  // It stays in the window: both systems slow or suspend a WebView that is not.
  return (
    <View
      aria-hidden
      pointerEvents='none'
      className='absolute left-0 top-0 h-px w-px opacity-0'>
      {link && <EngineWebView key={link.url} {...link} />}
    </View>
  )
}
