// Android finds a font by file name and iOS by PostScript name, so they match.
import { readPackage, write } from './files.mjs';

const source = '@expo-google-fonts/roboto';
for (const cut of ['300Light', '400Regular', '500Medium', '700Bold']) {
  write(
    `src/assets/typeface/fonts/Roboto-${cut.slice(3)}.ttf`,
    readPackage(`${source}/${cut}/Roboto_${cut}.ttf`, null)
  );
}
write(
  'src/assets/typeface/Roboto-OFL.txt',
  readPackage(`${source}/LICENSE_FONT`)
);
