export { default as common } from './common.json'
export { default as library } from './library.json'
export { default as page } from './page.json'
export { default as reader } from './reader.json'
