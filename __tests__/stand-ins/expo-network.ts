// expo-network. A phone that is on no Wi-Fi gives the address 0.0.0.0.
const listeners = new Set()

export const network = { isConnected: true, address: '127.0.0.1' }

export const changeNetwork = (change) => {
  Object.assign(network, change)
  listeners.forEach((tell) => tell({ isConnected: network.isConnected }))
}

export const getNetworkStateAsync = async () => ({
  isConnected: network.isConnected,
})

export const getIpAddressAsync = async () => network.address

export const addNetworkStateListener = (listener) => {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}
