async def test_health_is_ok_when_the_database_answers(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_unknown_path_has_the_error_body(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found"}
