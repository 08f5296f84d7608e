import { SvgIcon } from '@mui/material';

/** `path` is an icon from @mdi/js. */
export function Icon({ path, ...svgIconProps }) {
  return (
    <SvgIcon {...svgIconProps}>
      <path d={path} />
    </SvgIcon>
  );
}
