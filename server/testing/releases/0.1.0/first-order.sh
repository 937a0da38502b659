API=http://127.0.0.1:3000
call() { curl -sS -X "$1" "$API$2" -H "Authorization: Bearer $TOKEN" -H 'Content-Type: application/json' -d "$3"; }
first() { curl -sS "$API$1" -H "Authorization: Bearer $TOKEN" | jq '.items[0].id'; }

CODE=$(call POST /auth/otp '{"phone": "+628000000001"}' | jq .demoCode)
TOKEN=$(call POST /auth/verify '{"phone": "+628000000001", "code": '"$CODE"'}' | jq -r .token)

DRAFT=$(call POST /bookings '{
  "tradeId": '"$(first '/catalogue/trades?q=mason')"', "workerCount": 2, "days": 3,
  "startDate": '"$(jq -n 'now + 7 * 86400 | strftime("%Y-%m-%d")')"',
  "description": "Cracked wall", "addressId": '"$(first /addresses)"',
  "materials": [{"materialId": '"$(first '/catalogue/materials?q=semen+40')"', "quantity": 10}]
}')

call PATCH "/bookings/$(jq -r .id <<<"$DRAFT")" \
  "$(jq '{action: "submit", expectedTotalIdr: .totalIdr}' <<<"$DRAFT")" |
  jq -c '{status, totalIdr, allowedActions}'
