function toText(value) {
  return typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value));
}

// An empty segment would select another route, so it becomes an undecodable one.
function encodePathSegment(value) {
  return encodeURIComponent(toText(value)) || '%';
}

/** An array becomes a repeated parameter, and undefined is omitted. */
function encodeQuery(query) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => [name, toText(item)]));
  return new URLSearchParams(pairs).toString();
}

/** Returns the supertest request of `caller` for `route`, such as 'PATCH /shifts/:id'. */
export function sendRouteRequest(caller, route, { params, query = {}, body, photo }) {
  const [method, routePath] = route.split(' ');
  const url = routePath.replace(/:(\w+)/g, (_, name) => encodePathSegment(params[name]));
  const request = caller[method.toLowerCase()](url).query(encodeQuery(query));
  if (photo) {
    return request.field('clientId', toText(body.clientId)).attach('photo', photo, 'photo.jpg');
  }
  return request.send(body);
}
