<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{.Subject}}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #0e0c14 !important; }
  .card { background: #1b1824 !important; border-color: #2f2b3c !important; color: #ece9f4 !important; }
  .brand { color: #b79cff !important; }
  .code { background: #2c2247 !important; color: #b79cff !important; }
  .footer { border-color: #2f2b3c !important; color: #a49fb5 !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#faf9fd;font-family:-apple-system,Roboto,Helvetica,Arial,sans-serif">
<table role="presentation" class="page" width="100%" cellpadding="0" cellspacing="0" style="background:#faf9fd">
<tr><td align="center" style="padding:32px 16px">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;table-layout:fixed">
  <tr><td class="brand" style="padding:0 4px 16px;font:600 24px Georgia,serif;color:#5b21e0">Rastrum</td></tr>
  <tr><td class="card" style="padding:28px 24px;background:#ffffff;border:1px solid #e5e2ee;border-radius:16px;color:#1b1726;font-size:16px;line-height:24px;overflow-wrap:break-word">
    <h1 style="margin:0 0 12px;font-size:22px;line-height:28px">{{.Heading}}</h1>
    <p style="margin:0 0 20px">{{.Introduction}}</p>
    {{- if .Code}}
    <p class="code" style="margin:0 0 24px;padding:18px 0 18px 8px;background:#efe9fd;border-radius:12px;color:#5b21e0;font-size:32px;font-weight:700;line-height:36px;letter-spacing:8px;text-align:center">{{.Code}}</p>
    {{- end}}
    {{- if .Steps}}
    <ol style="margin:0 0 24px;padding-left:24px">
      {{- range .Steps}}
      <li style="margin-bottom:8px">{{.}}</li>
      {{- end}}
    </ol>
    {{- end}}
    <p class="footer" style="margin:0;padding-top:16px;border-top:1px solid #e5e2ee;color:#645f73;font-size:14px;line-height:20px">{{.Footer}}</p>
  </td></tr>
  </table>
</td></tr>
</table>
</body>
</html>
