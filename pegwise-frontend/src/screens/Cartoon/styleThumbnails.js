import abstract from '../../../assets/cartoonStyles/abstract.jpg';
import comic from '../../../assets/cartoonStyles/comic.jpg';
import cute from '../../../assets/cartoonStyles/cute.jpg';
import dreamy from '../../../assets/cartoonStyles/dreamy.jpg';
import minimal from '../../../assets/cartoonStyles/minimal.jpg';
import pixelArt from '../../../assets/cartoonStyles/pixelArt.jpg';
import realistic from '../../../assets/cartoonStyles/realistic.jpg';
import stainedGlass from '../../../assets/cartoonStyles/stainedGlass.jpg';
import woodcut from '../../../assets/cartoonStyles/woodcut.jpg';

/** The backend's result in each style for one sample photo. dev/cartoon/renderStyleThumbnails.js writes the files. */
export const STYLE_THUMBNAILS = { abstract, comic, cute, dreamy, minimal, pixelArt, realistic, stainedGlass, woodcut };
