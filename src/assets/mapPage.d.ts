/** Written beside this file by scripts/buildMapPage.js. */
declare const html: string;
export default html;
