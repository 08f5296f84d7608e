import { PhotoViewerScreen } from './PhotoViewerScreen';

export const PHOTO_ROUTES = [{ name: 'PhotoViewer', component: PhotoViewerScreen }];
