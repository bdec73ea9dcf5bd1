/** expo-camera's native half, under Expo's own permission hook. */
import { createPermissionHook } from 'expo'
import { Component } from 'react'

/** What a test may read or set. `shoot` gives the address of a file in the cache. */
export const camera = { granted: false, requests: 0, shoot: null }

const getMethod = async () => ({ granted: camera.granted })

export const useCameraPermissions = createPermissionHook({
  getMethod,
  requestMethod: () => {
    camera.requests += 1
    return getMethod()
  },
})

export class CameraView extends Component {
  componentDidMount() {
    this.props.onCameraReady()
  }

  async takePictureAsync() {
    return { uri: await camera.shoot() }
  }

  render() {
    return null
  }
}
