// Metro turns `import.meta`, which PDFium reads as it loads, into this global.
// Expo sets it only for the page.
Object.assign(globalThis, {
  __ExpoImportMetaRegistry: { url: self.location.href },
})
