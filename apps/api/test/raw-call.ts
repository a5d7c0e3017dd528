import { API_PREFIX, pathParams } from '@printshop/contract';

/** Sends any values at all to a route, as a careless or hostile client might. */
export async function rawCall(url, route, token, input = {}, file) {
  const rest = { ...input };
  let path = route.path;
  for (const name of pathParams(route)) {
    path = path.replace(`:${name}`, encodeURIComponent(String(rest[name] ?? 'x').toWellFormed()));
    delete rest[name];
  }
  const pairs = Object.entries(rest).flatMap(([name, value]) =>
    [value].flat().map((one) => [name, typeof one === 'string' ? one : JSON.stringify(one)]),
  );
  const request = {
    method: route.method,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    signal: AbortSignal.timeout(50_000),
  };
  if (route.method === 'GET') path += `?${new URLSearchParams(pairs)}`;
  else if (route.upload) {
    request.body = new FormData();
    for (const pair of pairs) request.body.append(...pair);
    if (file) request.body.append('file', new Blob([file]), 'file.png');
  } else {
    request.body = JSON.stringify(rest);
    request.headers['content-type'] = 'application/json';
  }
  const reply = await fetch(url + API_PREFIX + path, request);
  const text = await reply.text();
  return { status: reply.status, code: reply.ok ? undefined : JSON.parse(text).error.code };
}
