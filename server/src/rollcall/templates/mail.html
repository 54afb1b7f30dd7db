<!doctype html>
<html lang="{{ mail.language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ mail.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #F4F4F1; color: #17171A; font: 16px/1.5 Inter, Helvetica, Arial, sans-serif">
    <div style="max-width: 520px; margin: 0 auto; border-radius: 16px; overflow: hidden; background: #FFFFFF">
      <div style="padding: 20px 24px; background: #121212; color: #E4FB3C; font-size: 22px; font-weight: 700; letter-spacing: 1px">ROLLCALL</div>
      <div style="padding: 24px">
        <h1 style="margin: 0 0 16px; font-size: 22px; line-height: 1.25">{{ mail.subject }}</h1>
        {% for paragraph in mail.paragraphs %}
        <p style="margin: 0 0 16px">{{ paragraph }}</p>
        {% if loop.first and mail.quote %}
        <blockquote style="margin: 0 0 16px; padding: 12px 16px; border-radius: 12px; background: #F4F4F1; white-space: pre-line">{{ mail.quote }}</blockquote>
        {% endif %}
        {% endfor %}
        <p style="margin: 24px 0 0; color: #5F5F67; font-size: 13px">{{ tagline }}</p>
      </div>
    </div>
  </body>
</html>
