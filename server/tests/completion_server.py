"""A stand-in for an OpenAI-compatible model server."""

import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.last_path = self.path
        self.server.last_headers = self.headers
        self.server.last_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        if self.server.is_unresponsive:
            # Returns when the client closes the connection.
            self.rfile.read()
            return
        self.send_response(self.server.status_code)
        self.end_headers()
        completion = {"choices": [{"message": {"content": self.server.reply}}]}
        self.wfile.write(json.dumps(completion).encode())


class CompletionServer(ThreadingHTTPServer):
    reply = "ACC2101 at 14:00."
    status_code = 200
    is_unresponsive = False
